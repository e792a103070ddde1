import { getDeletionEffect, type Team } from '../../domain/accountDeletion';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

const EFFECT_ROWS = {
  leavesOrganization: {
    icon: 'exit',
    iconColor: 'neutral',
    subtitle: 'You leave the team, and your open jobs are unassigned. Your past work stays.',
  },
  deletesOrganization: {
    icon: 'trash',
    iconColor: 'danger',
    subtitle: 'You are its only member, so it is deleted with all its jobs, customers and photos.',
  },
  needsAnotherManager: {
    icon: 'hand-left',
    iconColor: 'warning',
    subtitle: 'You are its only manager. Make someone else a manager first, under Members in Settings.',
  },
} as const;

interface DeletionEffectListProps {
  teams: Team[];
  userId: string;
}

export function DeletionEffectList({ teams, userId }: DeletionEffectListProps) {
  if (teams.length === 0) return null;
  return (
    <>
      <SectionLabel title="Your organizations" />
      <ListGroup>
        {teams.map((team) => (
          <ListRow key={team.orgId} title={team.name} {...EFFECT_ROWS[getDeletionEffect(team, userId)]} />
        ))}
      </ListGroup>
    </>
  );
}
