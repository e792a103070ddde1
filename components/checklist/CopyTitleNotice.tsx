import { useWatch } from 'react-hook-form';

import type { NewItemForm } from '../../hooks/useItemTitleForm';
import { Banner } from '../ui/Banner';
import { CopyButton } from '../ui/CopyButton';

interface CopyTitleNoticeProps {
  control: NewItemForm['control'];
  disabledReason: string;
}

/** Replaces the submit button of an item title that can no longer be saved. */
export function CopyTitleNotice({ control, disabledReason }: CopyTitleNoticeProps) {
  const title = useWatch({ control, name: 'title' });
  return (
    <>
      <Banner variant="warning" message={`${disabledReason} Copy your text to keep it.`} />
      <CopyButton label="Copy text" text={title} />
    </>
  );
}
