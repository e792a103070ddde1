import { SCOPE_LABELS } from '../../domain/jobFilters';
import type { Scope } from '../../domain/types';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';

const SCOPE_OPTIONS = [
  { scope: 'mechanic', icon: 'bicycle', description: 'By when bikes are collected' },
  { scope: 'customer', icon: 'storefront', description: 'By when customers bring bikes in' },
  { scope: 'all', icon: 'layers', description: 'Either date, or no date yet' },
] as const;

interface ScopeSheetProps {
  selectedScope: Scope;
  onSelect: (scope: Scope) => void;
  onClose: () => void;
}

export function ScopeSheet({ selectedScope, onSelect, onClose }: ScopeSheetProps) {
  return (
    <Sheet title="Scope" subtitle="Which date puts a job on the schedule" onClose={onClose}>
      {SCOPE_OPTIONS.map(({ scope, ...option }) => (
        <OptionRow
          key={scope}
          title={SCOPE_LABELS[scope]}
          {...option}
          isSelected={scope === selectedScope}
          onPress={() => {
            onSelect(scope);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
