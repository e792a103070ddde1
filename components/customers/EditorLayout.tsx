import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CUSTOMER_LIMIT_MESSAGE, type CustomerFormValues } from '../../domain/booking/customerForm';
import { type SaveHandler, useEditorSubmit } from '../../hooks/useEditorSubmit';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsCustomerLimitReached } from '../../store/customerSelectors';
import { selectIsManager } from '../../store/selectors';
import { DemotionBanner } from '../members/DemotionBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { spacing } from '../ui/theme';

interface EditorLayoutProps<Values> {
  title: string;
  eyebrow?: string;
  /** Stays below the header while the form scrolls. */
  warning?: string;
  saveLabel: string;
  createsCustomer: boolean;
  onSave: SaveHandler<Values>;
  children: ReactNode;
}

/** The screen around a job or customer form. It belongs inside that form's FormProvider. */
export function EditorLayout<Values extends CustomerFormValues>(props: EditorLayoutProps<Values>) {
  const { title, eyebrow, warning, saveLabel, createsCustomer, onSave, children } = props;
  const navigation = useNavigation();
  const { submitForm, isSubmitting, pinPicker } = useEditorSubmit(onSave);
  const isManager = useAppSelector(selectIsManager);
  const exceedsCustomerLimit = useAppSelector(selectIsCustomerLimitReached) && createsCustomer;
  const message = exceedsCustomerLimit ? CUSTOMER_LIMIT_MESSAGE : warning;
  const banner = isManager ? message && <Banner variant="warning" message={message} /> : <DemotionBanner />;

  return (
    <>
      <ScrollScreen
        header={
          <>
            <ScreenHeader title={title} eyebrow={eyebrow} onBack={navigation.goBack} />
            {banner ? <View style={styles.banner}>{banner}</View> : null}
          </>
        }
        actionBar={
          <Button
            label={saveLabel}
            disabled={!isManager || exceedsCustomerLimit}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }
      >
        {/* Flattening this view after a submit would move its children, and take the focus from an invalid one. */}
        <View collapsable={false} style={[styles.form, isSubmitting && styles.locked]}>
          {children}
        </View>
      </ScrollScreen>
      {pinPicker}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, paddingBottom: spacing.xs },
  form: { gap: spacing.md },
  // Text that is typed while the address is geocoded would not be saved.
  locked: { pointerEvents: 'none' },
});
