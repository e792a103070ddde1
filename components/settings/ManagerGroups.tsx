import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectTemplates } from '../../store/selectors';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function ManagerGroups() {
  const navigation = useNavigation();
  const templateCount = useAppSelector(selectTemplates).length;

  return (
    <>
      <SectionLabel title="Workshop" />
      <ListGroup>
        <ListRow
          icon="bar-chart"
          iconColor="info"
          title="Workload"
          subtitle="Jobs per mechanic, next 14 days"
          onPress={() => navigation.navigate('Workload')}
        />
        <ListRow
          icon="albums"
          iconColor="accent"
          title="Service templates"
          subtitle={formatCount(templateCount, 'template')}
          onPress={() => navigation.navigate('Templates')}
        />
      </ListGroup>
      <SectionLabel title="Data" />
      <ListGroup>
        <ListRow
          icon="download"
          iconColor="success"
          title="Import customers"
          subtitle="From a CSV file"
          onPress={() => navigation.navigate('CustomerImport')}
        />
        <ListRow
          icon="share"
          title="Export data"
          subtitle="Customers and jobs as CSV"
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="desktop"
          iconColor="neutral"
          title="Desktop link"
          subtitle="Connect your workshop system"
          onPress={() => navigation.navigate('DesktopLink')}
        />
      </ListGroup>
    </>
  );
}
