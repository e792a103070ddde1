import { FormCard } from '../ui/FormCard';
import { InsetText } from '../ui/InsetText';

interface EncodingCheckProps {
  samples: string[];
}

/** A CSV file does not name its encoding, and only a reader can tell whether the detected one is right. */
export function EncodingCheck({ samples }: EncodingCheckProps) {
  if (samples.length === 0) return null;
  return (
    <FormCard
      icon="language"
      title="Check the accents"
      description="If these words look wrong, open the file in your spreadsheet, choose Save As and “CSV UTF-8”, then import that file instead."
    >
      <InsetText>{samples.join(', ')}</InsetText>
    </FormCard>
  );
}
