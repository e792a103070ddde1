import { setStringAsync } from 'expo-clipboard';
import { type ComponentProps, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from './Button';
import { showToast } from './Toast';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'> {
  text: string;
  label?: string;
}

/** Confirms on the button itself, since a toast would cover the other buttons of a sheet. */
export function CopyButton({ text, label = 'Copy', variant = 'secondary', ...buttonProps }: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    AccessibilityInfo.announceForAccessibility('Copied');
    const timeout = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isCopied]);

  async function copyText() {
    const isStored = await setStringAsync(text).catch(() => false);
    if (isStored) setIsCopied(true);
    else showToast({ variant: 'error', message: 'That could not be copied. Try again.' });
  }

  return (
    <Button
      label={isCopied ? 'Copied' : label}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      variant={variant}
      onPress={copyText}
      {...buttonProps}
    />
  );
}
