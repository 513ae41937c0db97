import { findMe, peopleElsewhere, type Member } from '@entitybook/core/people';
import { findEntity, type EntityRecords, type Fields } from '@entitybook/core/records';
import { useState } from 'react';
import { choose, useRecordEditor } from '@/components';
import { usePortfolio, useProfile, useToday } from '@/infrastructure/store';
import { contactOf, entityAsMember } from '../../domain/member-fields';
import { roleOf } from '../../domain/roster';
import { t } from '../../strings';

export type Who = 'other' | 'me' | 'entity';

const whoIs = (member?: Member): Who =>
  member?.isMe ? 'me' : member?.linkedEntityId ? 'entity' : 'other';

/** A member's editor, which fills itself in from me, from my entities and from their people. */
export function useMemberForm(records: EntityRecords, row: Member | undefined) {
  const portfolio = usePortfolio();
  const today = useToday();
  const myEmail = useProfile()?.email;
  const editor = useRecordEditor('members', row, { entityId: records.entity.id });
  const [who, setWho] = useState(whoIs(row));
  const { getValues, setValue } = editor.form;

  function fill(fields: Partial<Fields<'members'>>, { keepTyped = false } = {}) {
    for (const [name, value] of Object.entries(fields)) {
      if (!keepTyped || !getValues(name)) setValue(name, value, { shouldDirty: true });
    }
  }

  function changeWho(next: Who) {
    if (next === who) return;
    setWho(next);
    fill({ isMe: next === 'me', linkedEntityId: null, kind: 'individual' });
    if (who === 'entity' && !row) fill({ name: '' });
    const me = findMe(portfolio);
    if (next === 'me') fill(me ? contactOf(me) : { email: myEmail }, { keepTyped: true });
  }

  function linkTo(entityId: string | null) {
    const linked = findEntity(portfolio, entityId);
    if (linked) fill(entityAsMember(linked, today));
  }

  const elsewhere = row ? [] : peopleElsewhere(portfolio, records);
  async function pickFromElsewhere() {
    const choices = elsewhere.map(({ member, records: { entity } }) => ({
      value: member.id,
      label: member.name,
      help: `${roleOf(member)} · ${entity.name}`,
    }));
    const picked = await choose({ title: t('form.fromElsewhere'), choices });
    const member = elsewhere.find((each) => each.member.id === picked?.value)?.member;
    if (member) fill({ ...contactOf(member), role: member.role });
  }

  async function save(values: Fields<'members'>) {
    if (who === 'entity' && values.linkedEntityId === null) throw new Error(t('form.chooseEntity'));
    await editor.save(values);
  }

  return {
    editor,
    who,
    changeWho,
    linkTo,
    save,
    pickFromElsewhere: elsewhere.length > 0 ? pickFromElsewhere : null,
    otherEntities: portfolio.entities
      .map(({ entity }) => entity)
      .filter(({ id }) => id !== records.entity.id),
  };
}
