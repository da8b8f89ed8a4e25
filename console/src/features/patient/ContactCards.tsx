import { createPhoneUrl } from '@cleartide/core';
import { Avatar } from '../../components/Avatar';
import { Card, DetailList } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { formatter, joinDetails } from '../../lib/format';
import { useFamilyLinks } from '../../queries/patients';
import { usePatient } from './PatientRoute';

/** `contact` is an e-mail address or a phone number. */
function ContactLink({ contact }: { contact: string }) {
  return (
    <a
      href={contact.includes('@') ? `mailto:${contact}` : createPhoneUrl(contact)}
      className="link user-text"
    >
      {contact}
    </a>
  );
}

export function ContactCard() {
  const { phone, email, birthDate, dialysisStart, dryWeightKg, timeZone } = usePatient().profile;
  return (
    <Card title="Contact and details">
      <DetailList
        details={{
          Phone: phone && <ContactLink contact={phone} />,
          'E-mail': email && <ContactLink contact={email} />,
          Born: formatter.formatDate(birthDate),
          'On dialysis since': formatter.formatDate(dialysisStart),
          'Dry weight': formatter.formatMeasurement('weight', dryWeightKg),
          'Time zone': timeZone.replaceAll('_', ' '),
        }}
      />
    </Card>
  );
}

export function FamilyCard() {
  const query = useFamilyLinks(usePatient().patientId);
  return (
    <Card title="Family">
      <QueryView
        query={query}
        subject="the family"
        isCompact
        empty={
          <p className="text-muted">
            Nobody is linked. The patient can invite family from the app.
          </p>
        }
      >
        {(links) => (
          <ul className="space-y-3">
            {links.map(({ id, familyName, relationship, familyContact }) => (
              <li key={id} className="flex items-center gap-3">
                <Avatar name={familyName ?? ''} />
                <div className="min-w-0">
                  <p className="font-medium">{joinDetails(familyName, relationship)}</p>
                  {familyContact && <ContactLink contact={familyContact} />}
                </div>
              </li>
            ))}
          </ul>
        )}
      </QueryView>
    </Card>
  );
}
