import { foldText, type Colleague } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListGroup, SearchField } from '../../ui';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

const SEARCH_FROM = 10;
const ROWS_AT_A_TIME = 40;

export function MemberList({ members }: { members: Colleague[] }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const [openId, setOpenId] = useState<string>();

  const index = useMemo(() => indexOf(members), [members]);
  const sought = foldText(search);
  const matches = index.filter(({ text }) => text.includes(sought));
  const open = members.find(({ id }) => id === openId);

  return (
    <>
      {(members.length >= SEARCH_FROM || search !== '') && (
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('workspace.members.search')}
        />
      )}
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('workspace.members.noMatch')}
          message={t('workspace.members.noMatchHint')}
        />
      ) : (
        <ListGroup>
          {matches.slice(0, rows).map(({ member }) => (
            <MemberRow key={member.id} member={member} onManage={() => setOpenId(member.id)} />
          ))}
        </ListGroup>
      )}
      {matches.length > rows && (
        <Button
          variant="soft"
          label={t('workspace.showMore')}
          onPress={() => setRows(rows + ROWS_AT_A_TIME)}
        />
      )}
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

/** The members by name, each with the text that a search looks through. */
function indexOf(members: Colleague[]): { member: Colleague; text: string }[] {
  const entries = members.map((member) => ({
    member,
    text: foldText(`${member.name} ${member.email}`),
  }));
  return sortBy(entries, ['text']);
}
