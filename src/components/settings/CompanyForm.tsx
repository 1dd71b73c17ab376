import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { LetterheadPreview } from './LetterheadPreview';
import { LogoActions } from './LogoActions';
import { MAX_COMPANY_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUpdateWorkspace } from '../../hooks/useWorkspaceSettings';
import type { WorkspaceResponse } from '../../types/api';
import { companySchema } from '../../utils/settingsSchemas';
import { FormField } from '../common/FormField';
import { FormScreen } from '../common/FormScreen';
import { Section } from '../common/Section';

interface CompanyFormProps {
  settings: WorkspaceResponse;
}

export function CompanyForm({ settings }: CompanyFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(companySchema),
    // A refetch replaces cached values, except in a field that the user has edited.
    values: { name: settings.name, address: settings.address },
    resetOptions: { keepDirtyValues: true },
  });
  const submission = useFormSubmission(form, useUpdateWorkspace(), t('settings.company.saved'));
  const [name, address] = useWatch({ control: form.control, name: ['name', 'address'] });

  return (
    <FormScreen title={t('settings.company.title')} submission={submission}>
      <Section title={t('settings.company.preview')}>
        <LetterheadPreview name={name.trim()} address={address.trim()} logoKey={settings.logoKey} />
        <LogoActions hasLogo={settings.logoKey !== null} />
      </Section>
      <FormField
        control={form.control}
        name="name"
        label={t('settings.company.name')}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormField
        control={form.control}
        name="address"
        label={t('settings.company.address')}
        maxCodePoints={MAX_COMPANY_ADDRESS_LENGTH}
        autoComplete="street-address"
        multiline
      />
    </FormScreen>
  );
}
