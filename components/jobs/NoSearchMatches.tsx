import { EmptyState } from '../ui/EmptyState';

interface NoSearchMatchesProps {
  title: string;
}

/** Compact, so that it fits above the keyboard. */
export function NoSearchMatches({ title }: NoSearchMatchesProps) {
  return (
    <EmptyState
      icon="search"
      title={title}
      message="Try a job number, name, phone, bike, address or a word from a note."
      isCompact
    />
  );
}
