import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { spacing } from '../ui/theme';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  return (
    <FormTextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
    />
  );
}

/** Can show the typed text, since a mistyped new password locks the user out. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [isHidden, setIsHidden] = useState(true);
  return (
    <View>
      <PasswordField secureTextEntry={isHidden} autoComplete="new-password" {...props} />
      <Button
        label={isHidden ? 'Show password' : 'Hide password'}
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        variant="plain"
        size="small"
        onPress={() => setIsHidden(!isHidden)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
