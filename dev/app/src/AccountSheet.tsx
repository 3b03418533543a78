import { COMPANIES, staffOf, type Person } from '@wayload/dev-server/demo/companies';
import { RUNNING } from '@wayload/dev-server/demo/loads';
import { Avatar, ListGroup, ListRow, Sheet } from '@wayload/mobile/src/ui';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';

interface AccountSheetProps {
  visible: boolean;
  currentEmail?: string;
  onChoose: (person: Person) => void;
  onClose: () => void;
}

function partOf(person: Person): string {
  const isSimulated = RUNNING.some(({ driver }) => driver === person);
  return isSimulated ? 'Driver of a simulated truck' : capitalize(person.role);
}

export function AccountSheet({
  currentEmail,
  onChoose,
  ...sheet
}: AccountSheetProps): ReactElement {
  return (
    <Sheet {...sheet} title="Demo accounts" subtitle="Three companies that work together">
      {COMPANIES.map((company) => (
        <ListGroup key={company.name} title={`${company.name} · ${company.kind}`}>
          {staffOf(company).map((person) => (
            <ListRow
              key={person.email}
              leading={<Avatar name={person.name} size={36} />}
              title={person.name}
              subtitle={partOf(person)}
              value={person.email === currentEmail ? 'Signed in' : undefined}
              onPress={() => onChoose(person)}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
