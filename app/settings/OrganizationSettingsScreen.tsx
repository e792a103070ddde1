import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ScopeSheet } from '../../components/jobs/ScopeSheet';
import { DemotionBanner } from '../../components/members/DemotionBanner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { FormTextField } from '../../components/ui/FormTextField';
import { PickerField } from '../../components/ui/PickerField';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { organizationNameSchema } from '../../domain/fieldSchemas';
import { SCOPE_LABELS } from '../../domain/jobFilters';
import type { Scope } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useOrganization } from '../../hooks/useOrganization';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useScreenAction } from '../../hooks/useScreenAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

const formSchema = z.object({ name: organizationNameSchema, defaultScope: z.custom<Scope>() });

export function OrganizationSettingsScreen({ navigation }: StackScreenProps<'OrganizationSettings'>) {
  const organization = useOrganization();
  const isManager = useAppSelector(selectIsManager);
  const saveChanges = useSaveChanges();
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: organization.name, defaultScope: organization.defaultScope },
  });
  const { dirtyFields, isDirty } = formState;
  const { value: scope, onChange: setScope } = useController({ control, name: 'defaultScope' }).field;
  const { skipConfirmation } = useDiscardConfirmation(isDirty);

  const [submitForm, isSaving] = useScreenAction(
    handleSubmit(async ({ name, defaultScope }) => {
      // An untouched field is omitted, so that another manager's change to it survives.
      const payload = { ...(dirtyFields.name && { name }), ...(dirtyFields.defaultScope && { defaultScope }) };
      if (!(await saveChanges([{ op: 'organization.update', payload }]))) return;
      skipConfirmation();
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Organization settings" onBack={navigation.goBack} />}
      actionBar={<Button label="Save" disabled={!isDirty || !isManager} isLoading={isSaving} onPress={submitForm} />}
    >
      <DemotionBanner />
      <FormCard icon="business" title="Your workshop" description="The whole team sees this name.">
        <FormTextField control={control} name="name" label="Organization name" autoCapitalize="words" />
      </FormCard>
      <FormCard
        icon="calendar"
        title="Schedule"
        description="The scope that the job list starts with. Anyone can pick another for themselves."
      >
        <PickerField
          label="Default scope"
          icon="layers-outline"
          valueText={SCOPE_LABELS[scope]}
          placeholder="Choose a scope"
          onPress={() => setIsScopeSheetOpen(true)}
        />
      </FormCard>
      {isScopeSheetOpen && (
        <ScopeSheet selectedScope={scope} onSelect={setScope} onClose={() => setIsScopeSheetOpen(false)} />
      )}
    </ScrollScreen>
  );
}
