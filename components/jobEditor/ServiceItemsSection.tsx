import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import type { JobFormInput } from '../../domain/booking/jobForm';
import { getItemLimitMessage, listMissingTitles } from '../../domain/checklist';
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
    const limitMessage = getItemLimitMessage(fields.length, titles.length);
    const items = titles.map((title) => ({ savedId: null, title }));
    if (limitMessage) showToast({ variant: 'error', message: limitMessage });
    else append(items, options);
  }

  function applyTemplate(template: Template) {
    appendItems(listMissingTitles(template, getValues('serviceItems')), { shouldFocus: false });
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
