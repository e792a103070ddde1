import { StyleSheet } from 'react-native';

import { CopyButton } from '../ui/CopyButton';
import { FormCard } from '../ui/FormCard';
import { InsetText } from '../ui/InsetText';
import { spacing } from '../ui/theme';

interface SecretCardProps {
  title: string;
  description: string;
  secret: string;
}

/** Shows a recovery code or an API token, which the server returns only once. */
export function SecretCard({ title, description, secret }: SecretCardProps) {
  return (
    <FormCard icon="key" title={title} description={description}>
      <InsetText variant="cardTitle" color="primary" style={styles.secret}>
        {secret}
      </InsetText>
      <CopyButton text={secret} variant="tinted" />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  secret: { paddingVertical: spacing.sm, textAlign: 'center', letterSpacing: 1 },
});
