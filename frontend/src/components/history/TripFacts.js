import { SIGNATURE_LABELS } from '../../constants/tripLabels.js';
import { getReasonText } from '../../utils/tripText.js';
import { Card, ListRow } from '../ui/index.js';

/** A row for each optional detail that `trip` has. */
export default function TripFacts({ trip }) {
  const facts = [
    { title: 'Reason', value: getReasonText(trip) },
    { title: 'Passenger', value: trip.passengerFirstName },
    { title: 'Signature', value: SIGNATURE_LABELS[trip.signatureStatus] },
    { title: 'Trip number', value: trip.externalReference },
  ].filter((fact) => fact.value);

  if (facts.length === 0) return null;

  return (
    <Card isPadded={false}>
      {facts.map((fact, index) => (
        <ListRow key={fact.title} hasDivider={index > 0} {...fact} />
      ))}
    </Card>
  );
}
