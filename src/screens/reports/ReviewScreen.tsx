import { useRef } from 'react';
import { FlatList, View, type ScrollViewProps, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ZONE_LIST_PROPS } from '../../components/reports/zoneListProps';
import { AuthorNameCard } from '../../components/review/AuthorNameCard';
import { AuthorSignatureRow } from '../../components/review/AuthorSignatureRow';
import { EmptyFieldsBanner } from '../../components/review/EmptyFieldsBanner';
import { ReviewFields } from '../../components/review/ReviewFields';
import { ReviewSummaryCard } from '../../components/review/ReviewSummaryCard';
import { ReviewZoneRow } from '../../components/review/ReviewZoneRow';
import { SignActionBar } from '../../components/review/SignActionBar';
import { UninspectedZonesBanner } from '../../components/review/UninspectedZonesBanner';
import { useTranslation } from '../../contexts/LanguageContext';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useDraft } from '../../hooks/useLocalReports';
import type { ScreenProps } from '../../types/navigation';
import { buildReviewRows } from '../../utils/review';
import type { SigningRequirement } from '../../utils/signing';

// Keeps a focused field and its hint above the action bar, which sits on the keyboard.
const FOCUSED_FIELD_OFFSET = 160;

function renderScrollView(scrollViewProps: ScrollViewProps) {
  return <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={FOCUSED_FIELD_OFFSET} />;
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { isAuthorNameRequested, saveAuthorName } = useAuthorName(reportId);
  const review = useDraft(reportId, (draft) => ({
    type: draft.type,
    rows: buildReviewRows(draft),
  }));
  const authorInputRef = useRef<TextInput>(null);
  const signerInputRef = useRef<TextInput>(null);
  if (!review) return null;

  function showRequirement(requirement: SigningRequirement) {
    switch (requirement) {
      case 'authorName':
        return authorInputRef.current?.focus();
      case 'signerName':
        return signerInputRef.current?.focus();
      case 'zone':
      case 'content':
        return navigation.popTo('ZonesEditor', { reportId });
      default:
        return navigation.navigate('DraftDetails', { reportId });
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('signing.review.title')} step="review" />}
      footer={
        <SignActionBar
          reportId={reportId}
          onRequirementPress={showRequirement}
          onSignPress={saveAuthorName}
        />
      }>
      <FlatList
        {...ZONE_LIST_PROPS}
        data={review.rows}
        keyExtractor={(row) => row.zone.id}
        renderItem={({ item }) => (
          <ReviewZoneRow reportId={reportId} type={review.type} row={item} />
        )}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        // Android cannot focus a text input that the list has clipped.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View className="gap-3">
            {isAuthorNameRequested && (
              <AuthorNameCard reportId={reportId} inputRef={authorInputRef} />
            )}
            <ReviewSummaryCard reportId={reportId} />
            <EmptyFieldsBanner reportId={reportId} />
            <UninspectedZonesBanner reportId={reportId} />
          </View>
        }
        ListFooterComponent={
          <View className="gap-4 pt-4">
            <ReviewFields reportId={reportId} signerInputRef={signerInputRef} />
            <ListCard>
              <AuthorSignatureRow reportId={reportId} />
            </ListCard>
          </View>
        }
      />
    </Screen>
  );
}
