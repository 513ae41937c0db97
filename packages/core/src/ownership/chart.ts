import type Big from 'big.js';
import { groupBy, memoize, sumOf, type IsoDate } from '../common';
import { byName } from '../entities';
import type { EntityRecords, Portfolio } from '../records';
import { entitiesById, insideShares, myShareOf } from './shares';

const ME = 'me';

export interface ChartNode {
  key: string;
  records: EntityRecords;
  /** The entity drawn above it; null under me, or at the top of a tree of its own. */
  holder: EntityRecords | null;
  /** What the node above holds of it; null at the top of a tree of its own. */
  direct: Big | null;
  /** Mine in all, by every path. */
  lookThrough: Big;
  /** For each level down to its own, whether that level's line runs on to a later node. */
  lines: boolean[];
  /** Drawn before under another holder, so what it holds is not drawn again. */
  isRepeat: boolean;
}

export interface OwnershipChart {
  /** The tree under me, in reading order. */
  mine: ChartNode[];
  /** Entities that no holding connects to me, each with what it holds. */
  unconnected: ChartNode[];
}

interface Stake {
  holderId: string;
  records: EntityRecords;
  direct: Big | null;
}

function stakesIn(records: EntityRecords, date: IsoDate): Stake[] {
  const byHolder = groupBy(insideShares(records, date), (each) => each.member.linkedEntityId ?? ME);
  return [...byHolder].map(([holderId, shares]) => ({
    holderId,
    records,
    direct: sumOf(shares.map(({ fraction }) => fraction)),
  }));
}

const isDissolved = ({ entity }: EntityRecords) => Number(entity.status === 'dissolved');

export const ownershipChart = memoize((portfolio: Portfolio, date: IsoDate): OwnershipChart => {
  const entities = [...portfolio.entities].sort(
    (a, b) => isDissolved(a) - isDissolved(b) || byName(a.entity, b.entity),
  );
  const stakes = entities.flatMap((records) => stakesIn(records, date));
  const stakesByHolder = groupBy(stakes, (stake) => stake.holderId);
  const drawn = new Set<string>();

  function draw({ holderId, records, direct }: Stake, lines: boolean[], nodes: ChartNode[]) {
    const { id } = records.entity;
    const isRepeat = drawn.has(id);
    drawn.add(id);
    nodes.push({
      key: `${holderId}:${id}`,
      records,
      holder: entitiesById(portfolio).get(holderId) ?? null,
      direct,
      lookThrough: myShareOf(portfolio, id, date),
      lines,
      isRepeat,
    });
    if (!isRepeat) drawHeldBy(id, lines, nodes);
  }

  function drawHeldBy(holderId: string, lines: boolean[], nodes: ChartNode[]) {
    const held = stakesByHolder.get(holderId) ?? [];
    held.forEach((stake, index) => draw(stake, [...lines, index < held.length - 1], nodes));
  }

  const chart: OwnershipChart = { mine: [], unconnected: [] };
  drawHeldBy(ME, [], chart.mine);
  const held = new Set(stakes.map((stake) => stake.records));
  for (const records of [...entities.filter((each) => !held.has(each)), ...held]) {
    if (drawn.has(records.entity.id)) continue;
    draw({ holderId: '', records, direct: null }, [], chart.unconnected);
  }
  return chart;
});
