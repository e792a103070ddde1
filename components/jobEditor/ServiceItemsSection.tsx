import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { LIMITS } from '../../constants/rules.generated';
import type { JobFormInput } from '../../domain/booking/jobForm';
import { formatCount } from '../../domain/text';
import type { Template } from '../../domain/types';
import { TemplateChips } from '../templates/TemplateChips';
import { Button } from '../ui/Button';
import { FormSection } from '../ui/FormSection';
import { showToast } from '../ui/Toast';
import { ServiceItemField } from './ServiceItemField';

export function ServiceItemsSection() {
  const { control, getValues } = useFormContext<JobFormInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'serviceItems' });

  function appendItems(titles: string[], options: Parameters<typeof append>[1]) {
    const isWithinLimit = fields.length + titles.length <= LIMITS.MAX_SERVICE_ITEMS_PER_JOB;
    const items = titles.map((title) => ({ savedId: null, title }));
    if (isWithinLimit) append(items, options);
    else
      showToast({ variant: 'error', message: `A job holds up to ${LIMITS.MAX_SERVICE_ITEMS_PER_JOB} service items.` });
  }

  function applyTemplate({ itemTitles }: Template) {
    const currentTitles = new Set(getValues('serviceItems').map(({ title }) => title.trim()));
    const missingTitles = itemTitles.filter((title) => !currentTitles.has(title));
    appendItems(missingTitles, { shouldFocus: false });
  }

  const addBlankItem = () => appendItems([''], { focusName: `serviceItems.${fields.length}.title` });

  return (
    <FormSection title="Service items" detail={fields.length > 0 ? formatCount(fields.length, 'item') : undefined}>
      <TemplateChips onSelect={applyTemplate} />
      {fields.length > 0 && (
        <View>
          {fields.map(({ id }, index) => (
            <ServiceItemField
              key={id}
              index={index}
              onNext={index === fields.length - 1 ? addBlankItem : undefined}
              onRemove={() => remove(index)}
            />
          ))}
        </View>
      )}
      <Button label="Add item" icon="add" variant="tinted" size="small" onPress={addBlankItem} />
    </FormSection>
  );
}
