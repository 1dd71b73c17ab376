import { ChipBanner } from './ChipBanner';
import { useTranslation } from '../../contexts/LanguageContext';
import { useFieldEditor } from '../../hooks/useFieldEditor';
import { FieldChip } from '../fields/FieldChip';
import { FieldSheet } from '../fields/FieldSheet';

interface EmptyFieldsBannerProps {
  reportId: string;
}

/** The camera leads straight to Review, past the fields that a linked or copied draft inherits. */
export function EmptyFieldsBanner({ reportId }: EmptyFieldsBannerProps) {
  const { t } = useTranslation();
  const { storedFields, openField, sheetProps } = useFieldEditor(reportId);
  const emptyFields = storedFields.filter(({ value }) => value === '');

  return (
    <>
      {emptyFields.length > 0 && (
        <ChipBanner
          icon="create"
          title={t('signing.review.emptyFieldCount', { count: emptyFields.length })}>
          {emptyFields.map((field) => (
            <FieldChip key={field.id} label={field.label} onPress={() => openField(field)} />
          ))}
        </ChipBanner>
      )}
      {sheetProps && <FieldSheet {...sheetProps} />}
    </>
  );
}
