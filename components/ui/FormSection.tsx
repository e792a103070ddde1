import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { spacing } from './theme';

interface FormSectionProps {
  title?: string;
  detail?: string;
  children: ReactNode;
}

export function FormSection({ title, detail, children }: FormSectionProps) {
  return (
    <>
      {title ? <SectionLabel title={title} detail={detail} /> : null}
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
