import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useSession } from '@src/auth/SessionProvider';
import { capitalizeText } from '@src/format/text';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { FooterBar } from '@src/ui/FooterBar';
import { Notice } from '@src/ui/Notice';
import { useBottomInset } from '@src/ui/Screen';

import { RecordFormContext } from './RecordFormContext';
import { SaveAction } from './SaveAction';
import { TakeOver } from './TakeOver';
import { useRecordForm } from './useRecordForm';
import { useScrollToError } from './useScrollToError';

// Room under the focused input for its hint or error.
const FIELD_CLEARANCE = 64;

/**
 * The form of every record type. `children` are its fields.
 *
 * @param {object} props
 * @param {object} props.editTarget The result of useEditedRecord.
 * @param {object} props.values The stored record, or the defaults, as the input of `props.schema`.
 * @param {Function} props.save Called with `(firebase, draft)`.
 * @param {Function} [props.confirmSave] Called with the draft's fields. Resolves false to stop.
 */
export function RecordForm({ recordType, children, ...props }) {
  const { record, isNew, isDeleted } = props.editTarget;
  const { user } = useSession();
  // The keyboard covers the home bar, so the footer needs only a small margin above it.
  const coveredInset = Math.max(0, useBottomInset() - spacing.sm);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, registerAnchor, scrollToError } = useScrollToError();
  const { form, recordId, submit, finish, isSaving, saveError } = useRecordForm({
    ...props,
    onInvalid: (errors) => void scrollToError(errors),
  });
  const isReadOnly = !isNew && (isDeleted || record.ownerUid !== user.uid);
  const context = { recordType, recordId, record, isReadOnly, registerAnchor, submit, finish };

  function renderFooter() {
    if (isDeleted) return <Notice icon="trash" message={`This ${recordType} has been deleted.`} />;
    if (isReadOnly) return <TakeOver recordType={recordType} record={record} />;
    return (
      <SaveAction
        title={`Save ${recordType}`}
        error={saveError}
        isSaving={isSaving}
        onPress={() => submit(`${capitalizeText(recordType)} saved`)}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <RecordFormContext value={context}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight - coveredInset + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, isSaving && styles.inert]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: coveredInset }}>
          <FooterBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {renderFooter()}
          </FooterBar>
        </KeyboardStickyView>
      </RecordFormContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xxl },
  // Text typed during a save would be lost when the form closes.
  inert: { pointerEvents: 'none' },
});
