import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { MapFocus } from '../../domain/map/camera';
import type { Coordinates } from '../../domain/map/coordinates';
import { describeCandidate } from '../../domain/map/geocodeCandidates';
import { useServiceArea } from '../../hooks/useServiceArea';
import type { GeocodeCandidate } from '../../types/api.generated';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { createThemedStyles, radii } from '../ui/theme';
import { buildBadgeMarker } from './buildBadgeMarker';
import { MapCanvas } from './MapCanvas';
import { MarkerBadge } from './MarkerBadge';
import { UseMyLocationButton } from './UseMyLocationButton';

/** Fractions of the window that leave the buttons in view on a small phone. */
const MAP_HEIGHT_FRACTIONS = { alone: 0.36, withCandidates: 0.22 };

const PROMPTS = {
  needsConfirmation: { title: 'Confirm the location', message: 'Check that this is the right place.' },
  notFound: { title: 'Place a pin', message: 'This address was not found.' },
  serverError: { title: 'Place a pin', message: 'The address could not be looked up just now.' },
  adjustment: { title: 'Set the pin', message: 'Directions lead to the pin.' },
};

export interface PinRequest {
  reason: keyof typeof PROMPTS;
  address: string;
  candidates: GeocodeCandidate[];
  initialPin: Coordinates | null;
}

interface PinPickerSheetProps {
  request: PinRequest;
  /** Receives null when the user chooses to have no pin. */
  onConfirm: (pin: Coordinates | null) => void;
  onClose: () => void;
}

export function PinPickerSheet({ request, onConfirm, onClose }: PinPickerSheetProps) {
  const { reason, address, candidates, initialPin } = request;
  const styles = useStyles();
  const hasMap = useServices().map.MapView !== null;
  const serviceArea = useServiceArea();
  const mapHeight =
    useWindowDimensions().height * MAP_HEIGHT_FRACTIONS[candidates.length > 0 ? 'withCandidates' : 'alone'];
  const [pin, setPin] = useState(initialPin);
  const [focus, setFocus] = useState<MapFocus>(() => {
    if (candidates.length > 0) return { kind: 'fit', locations: candidates };
    return { kind: 'fit', locations: initialPin ? [initialPin] : serviceArea };
  });

  function focusPin(coordinates: Coordinates) {
    setPin(coordinates);
    setFocus({ kind: 'fit', locations: [coordinates] });
  }

  const isAmbiguous = candidates.length > 1;
  const manualPin = candidates.some((candidate) => candidate === pin) ? null : pin;
  const markers = candidates.map((candidate, index) =>
    buildBadgeMarker({
      id: `candidate ${index}`,
      coordinates: candidate,
      label: `Pin at ${candidate.label}`,
      badge: {
        color: candidate === pin ? 'primary' : 'neutral',
        text: isAmbiguous ? String(index + 1) : undefined,
        isSelected: candidate === pin,
      },
      onPress: () => focusPin(candidate),
    }),
  );
  if (manualPin) {
    const badge = { color: 'primary', isSelected: true } as const;
    markers.push(buildBadgeMarker({ id: 'manual', coordinates: manualPin, label: 'Your pin', badge }));
  }

  return (
    <Sheet title={PROMPTS[reason].title} subtitle={address} isContentDraggable={false} onClose={onClose}>
      <Text variant="detail">
        {PROMPTS[reason].message}{' '}
        {hasMap ? 'Tap the map to put the pin on the door.' : 'If you are there now, use your location.'}
      </Text>
      <MapCanvas focus={focus} markers={markers} onPress={setPin} style={[styles.map, { height: mapHeight }]} />
      {candidates.map((candidate, index) => (
        <OptionRow
          key={index}
          title={candidate.label}
          description={describeCandidate(candidate)}
          leading={
            isAmbiguous && <MarkerBadge color={candidate === pin ? 'primary' : 'neutral'} text={`${index + 1}`} />
          }
          isSelected={candidate === pin}
          onPress={() => focusPin(candidate)}
        />
      ))}
      <UseMyLocationButton onLocate={focusPin} />
      {!hasMap && manualPin && (
        <Banner variant="success" message={`Pin set at ${manualPin.lat.toFixed(5)}, ${manualPin.lng.toFixed(5)}`} />
      )}
      <Button label="Use this pin" icon="checkmark" disabled={!pin} onPress={() => onConfirm(pin)} />
      <Button
        label={reason === 'adjustment' ? 'Continue without a pin' : 'Save without a pin'}
        variant="plain"
        size="small"
        onPress={() => onConfirm(null)}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
}));
