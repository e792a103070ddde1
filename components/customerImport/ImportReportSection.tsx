import { useIncrementalList } from '../../hooks/useIncrementalList';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import type { ColorName } from '../ui/theme';

interface ImportReportSectionProps {
  title: string;
  icon: IconName;
  iconColor: ColorName;
  rows: { title: string; subtitle: string }[];
  /** Can exceed the length of `rows`, since a report lists only the first ones. */
  totalCount: number;
}

export function ImportReportSection({ title, icon, iconColor, rows, totalCount }: ImportReportSectionProps) {
  const { visibleItems: visibleRows, hasMore, showMore } = useIncrementalList(rows);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionLabel
        title={title}
        detail={visibleRows.length < totalCount ? `${visibleRows.length} of ${totalCount.toLocaleString()}` : undefined}
      />
      <ListGroup>
        {visibleRows.map((row, index) => (
          <ListRow key={index} icon={icon} iconColor={iconColor} {...row} />
        ))}
        {hasMore && (
          <Button
            label="Show more"
            aria-label={`Show more: ${title}`}
            variant="plain"
            size="small"
            onPress={showMore}
          />
        )}
      </ListGroup>
    </>
  );
}
