import type { Decimal, IsoDate } from '../../../common';
import { hasVesting, isStockKind, kindOf, type Grant } from '../../../equity';
import { remarks } from '../remarks';
import { numeric, usd, type OcfObject } from './values';

export interface Lot {
  memberId: string;
  shareClassId: string;
}

interface Certificate extends Lot {
  id: string;
  shares: number;
  price: Decimal;
}

/** One grant's transactions. The format ends a certificate at each change, and issues what follows. */
export class Certificates {
  readonly transactions: OcfObject[] = [];
  private held: Certificate[] = [];
  private issued = 0;

  constructor(private readonly grant: Grant) {}

  get lots(): Lot[] {
    return [
      ...new Map(this.held.map((lot) => [`${lot.memberId} ${lot.shareClassId}`, lot])).values(),
    ];
  }

  in({ memberId, shareClassId }: Lot) {
    return this.held.filter(
      (each) => each.memberId === memberId && each.shareClassId === shareClassId,
    );
  }

  sharesIn(lot: Lot) {
    return this.in(lot).reduce((sum, { shares }) => sum + shares, 0);
  }

  /** Gives the transaction, so that what it issues can be filled in after it. */
  record(type: string, date: IsoDate, fields: object): OcfObject {
    const id = `${this.grant.id}-tx${this.transactions.length + 1}`;
    const transaction = { object_type: `TX_${type}`, id, date, ...fields };
    this.transactions.push(transaction);
    return transaction;
  }

  /** A stock grant's first certificate has the grant's own id. */
  issue(
    date: IsoDate,
    { memberId, shareClassId }: Lot,
    shares: number,
    price: Decimal,
    fields: object = {},
  ): string {
    const { grant } = this;
    const isOriginal = this.issued++ === 0 && isStockKind(kindOf(grant));
    const id = isOriginal ? grant.id : `${grant.id}-${this.issued}`;
    this.held.push({ id, memberId, shareClassId, shares, price });
    this.record('STOCK_ISSUANCE', date, {
      security_id: id,
      custom_id: `${grant.certificateNumber ?? grant.id.slice(-8)}-${this.issued}`,
      stakeholder_id: memberId,
      stock_class_id: shareClassId,
      quantity: numeric(shares),
      share_price: usd(price),
      security_law_exemptions: [],
      stock_legend_ids: [],
      comments: remarks({ vestsAs: hasVesting(grant) && grant.kind !== 'rsu' && grant.id }),
      ...fields,
    });
    return id;
  }

  /** Takes shares from a lot's certificates, oldest first, with a transaction for each. */
  take(
    type: string,
    date: IsoDate,
    lot: Lot,
    shares: number,
    fieldsFor: (taken: number, price: Decimal) => object,
  ) {
    let left = shares;
    for (const certificate of this.in(lot)) {
      if (left === 0) break;
      const taken = Math.min(left, certificate.shares);
      left -= taken;
      this.held = this.held.filter((each) => each !== certificate);
      const transaction = this.record(type, date, { security_id: certificate.id });
      Object.assign(transaction, fieldsFor(taken, certificate.price));
      if (taken === certificate.shares) continue;
      transaction.balance_security_id = this.issue(
        date,
        lot,
        certificate.shares - taken,
        certificate.price,
      );
    }
  }
}
