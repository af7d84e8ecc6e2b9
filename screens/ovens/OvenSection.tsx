import { useNavigation } from '@react-navigation/native';
import Heater from 'lucide-react-native/icons/heater';
import { Badge, Row, RowGroup, RowGroupPlaceholder } from '../../components';
import { useAppliancesQuery } from '../../hooks/useAppliances';
import { LinkedOvens } from './LinkedOvens';

function LinkRow() {
  const navigation = useNavigation();

  return (
    <Row
      icon={Heater}
      title="Link your ovens"
      subtitle="Start them straight from a recipe"
      badge={<Badge tone="primary" label="Set up" />}
      onPress={() => navigation.navigate('LinkOvens')}
    />
  );
}

export function OvenSection() {
  const { data: appliances, isError, isFetching, refetch } = useAppliancesQuery();

  if (!appliances) {
    return (
      <RowGroup title="Ovens">
        <RowGroupPlaceholder
          subject="ovens"
          rowCount={1}
          hasFailed={isError && !isFetching}
          onRetry={refetch}
        />
      </RowGroup>
    );
  }
  if (appliances.link) return <LinkedOvens link={appliances.link} ovens={appliances.items} />;

  return (
    <RowGroup
      title="Ovens"
      footnote="Works with Bosch, Siemens, Neff and Miele ovens in your own Home Assistant."
    >
      {appliances.isEnabled ? (
        <LinkRow />
      ) : (
        <Row
          icon={Heater}
          tone="neutral"
          title="Connected ovens"
          subtitle="Not enabled on this Sorrel server"
        />
      )}
    </RowGroup>
  );
}
