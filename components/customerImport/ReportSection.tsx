import { useState } from 'react';

import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import type { ColorName } from '../ui/theme';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 25;

interface ReportSectionProps {
  title: string;
  icon: IconName;
  iconColor: ColorName;
  rows: { title: string; subtitle: string }[];
  /** Can exceed the length of `rows`, since a report lists only the first ones. */
  totalCount: number;
}

export function ReportSection({ title, icon, iconColor, rows, totalCount }: ReportSectionProps) {
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  const visibleRows = rows.slice(0, maxRowCount);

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
        {visibleRows.length < rows.length && (
          <Button
            label="Show more"
            aria-label={`Show more: ${title}`}
            variant="plain"
            size="small"
            onPress={() => setMaxRowCount(maxRowCount + ROWS_PER_PAGE)}
          />
        )}
      </ListGroup>
    </>
  );
}
