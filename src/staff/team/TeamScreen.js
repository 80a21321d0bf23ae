import { ScorekeeperGuard } from '@src/auth/ScorekeeperGuard';
import { useSession } from '@src/auth/SessionProvider';
import { useStaffUsers } from '@src/data/staffUsers';
import { Button } from '@src/ui/Button';
import { Card, RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { Text } from '@src/ui/Text';
import { useDisclosure } from '@src/ui/useDisclosure';

import { AddColleagueDialog } from './AddColleagueDialog';
import { ColleagueRow } from './ColleagueRow';
import { getRoleOption } from './roles';

function TeamList({ staffUsers }) {
  const { user, role } = useSession();
  const addDialog = useDisclosure();
  const colleagues = staffUsers.filter(({ id }) => id !== user.uid);
  const { label, icon } = getRoleOption(role);

  return (
    <ScrollContent>
      <SectionHeader title="You" />
      <RowGroup>
        <ListRow icon={icon} title={user.email} subtitle={label} />
      </RowGroup>
      <Text variant="secondary" color="secondaryText">
        Only another scorekeeper can change your role.
      </Text>

      <SectionHeader title="Colleagues" />
      {colleagues.length > 0 ? (
        <RowGroup>
          {colleagues.map((colleague) => (
            <ColleagueRow key={colleague.id} colleague={colleague} />
          ))}
        </RowGroup>
      ) : (
        <Card isPadded>
          <Text color="secondaryText">
            It’s just you so far. Add the people who help set up events or keep score.
          </Text>
        </Card>
      )}
      <Button title="Add colleague" icon="person-add" onPress={addDialog.open} />
      {addDialog.isOpen && <AddColleagueDialog staffUsers={staffUsers} onClose={addDialog.close} />}
    </ScrollContent>
  );
}

function TeamContent() {
  const query = useStaffUsers();
  return (
    <StackScreen title="Team">
      <QueryBoundary query={query}>{() => <TeamList staffUsers={query.data} />}</QueryBoundary>
    </StackScreen>
  );
}

export function TeamScreen() {
  return (
    <ScorekeeperGuard>
      <TeamContent />
    </ScorekeeperGuard>
  );
}
