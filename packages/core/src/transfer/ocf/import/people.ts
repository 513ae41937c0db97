import { field, groupBy } from '../../../common';
import type { Row } from '../../../records';
import { agree, nameKey } from '../../names';
import { readRemarks } from '../remarks';
import { roleOf } from '../vocabulary';
import { rowMaker, shortName, type Setting } from './context';

/** People who are in the entity already are matched by name. */
export function peopleOf(setting: Setting) {
  const { ocf, securities, target, report } = setting;
  const row = rowMaker(setting);
  const unmatched = groupBy(target.members, ({ name }) => nameKey(name));
  const members = new Map<string | undefined, Row<'members'>>();
  const departures: Row<'departures'>[] = [];
  for (const holder of ocf.stakeholders) {
    const name = shortName(holder.name.legal_name, report);
    const email = holder.contact_info?.emails[0]?.email_address;
    const namesakes = unmatched.get(nameKey(name)) ?? [];
    const index = namesakes.findIndex((member) => agree(member.email, email));
    const member =
      index >= 0
        ? namesakes.splice(index, 1)[0]!
        : row('members', {
            name,
            email,
            phone: holder.contact_info?.phone_numbers[0]?.phone_number,
            role: roleOf(holder.current_relationship),
            kind: holder.stakeholder_type === 'INSTITUTION' ? 'other' : 'individual',
          });
    members.set(holder.id, member);
    for (const dates of readRemarks(holder, 'departure')) {
      const [date, exerciseUntil] = dates.split(', ').map((day) => field.date().parse(day));
      departures.push(row('departures', { memberId: member.id, date, exerciseUntil }));
    }
  }
  for (const {
    issuance: { stakeholder_id: id },
  } of securities) {
    if (members.has(id)) continue;
    const name = `Unknown holder ${id ?? ''}`.slice(0, 120);
    members.set(id, row('members', { name }));
    report.repair(
      `A security belongs to someone whom the package does not list, added as “${name}”.`,
    );
  }
  const memberId = (id: string | undefined) => members.get(id)!.id;
  return {
    rows: { members: [...new Set([...target.members, ...members.values()])], departures },
    memberId,
  };
}
