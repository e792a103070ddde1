import { StyleSheet } from 'react-native';

import { TemplateRow } from '../../components/templates/TemplateRow';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../components/ui/theme';
import { LIMITS } from '../../constants/rules.generated';
import { useAppSelector } from '../../hooks/useStore';
import { selectTemplates } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

const USAGE_MESSAGE = 'One tap adds a template’s items to a job, when you book it or from its checklist.';
const LIMIT_MESSAGE = `You can keep up to ${LIMITS.MAX_TEMPLATES} templates. Delete one to make room.`;

export function TemplatesScreen({ navigation }: StackScreenProps<'Templates'>) {
  const templates = useAppSelector(selectTemplates);
  const isFull = templates.length >= LIMITS.MAX_TEMPLATES;
  const openEditor = (templateId?: string) => navigation.navigate('TemplateEditor', { templateId });

  const header = <ScreenHeader title="Service templates" onBack={navigation.goBack} />;
  const actionBar = <Button label="New template" icon="add" disabled={isFull} onPress={() => openEditor()} />;

  if (templates.length === 0) {
    return (
      <ScrollScreen header={header} actionBar={actionBar}>
        <EmptyState
          icon="albums"
          title="No templates yet"
          message="Save the items of a service you do often, then add them to any job with one tap."
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header} actionBar={actionBar}>
      <CardList
        items={templates}
        header={
          <Text variant="detail" color="textSecondary" style={styles.message}>
            {isFull ? LIMIT_MESSAGE : USAGE_MESSAGE}
          </Text>
        }
        renderRow={(template) => <TemplateRow template={template} onPress={() => openEditor(template.id)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
