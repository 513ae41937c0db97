import type { GrantKind } from '../../../equity';
import { column, entityColumn, spellings } from './kind';
import { emailColumn, roleColumn } from './people';

const KINDS = spellings<GrantKind | 'option'>({
  stock:
    'shares, common, common stock, preferred, preferred stock, restricted stock, restricted stock award, RSA, founder stock, founders stock, founder shares, certificate, equity',
  iso: 'ISOs, incentive stock option, option ISO, ISO option',
  nso: 'NSOs, NQSO, NQO, NQ, non-qualified stock option, non-statutory stock option, non-qualified, option NSO, NSO option, INTL',
  option: 'options, stock option, stock options',
  rsu: 'RSUs, restricted stock unit, restricted stock units',
  units: 'unit, LLC units, membership units, membership interest, capital interest',
  profits_interest: 'profits interests, profit interest, PIU',
  warrant: 'warrants',
});

const STATUSES = spellings({
  held: 'outstanding, active, issued, accepted, signed, granted, vesting, vested, fully vested, partially vested',
  ended:
    'cancelled, canceled, terminated, forfeited, expired, repurchased, transferred, converted, exercised, partially exercised, retracted, void',
});

const required = { required: true } as const;
const extra = { extra: true } as const;

export const GRANT_COLUMNS = [
  column(
    'holder',
    'line',
    'Holder, Holder name, Stakeholder name, Shareholder name, Stakeholder, Shareholder, Stockholder, Grantee, Optionee, Optionholder, Recipient, Name, Full name, Member, Owner, Investor, Employee',
    required,
  ),
  emailColumn,
  { ...roleColumn, ...extra },
  column(
    'shareClass',
    'line',
    'Share class, Security class, Stock class, Class, Class name, Class of stock, Class of shares, Unit class, Series, Security',
    { notLike: /^[A-Z]+-\d+$/ },
  ),
  column(
    'kind',
    'choice',
    'Kind, Award type, Grant type, Option type, Security type, Equity type, Type',
    { choices: KINDS, notLike: /^(?:individual|person|entity|institution|business)$/i },
  ),
  column(
    'shares',
    'count',
    'Shares, Number of shares, No of shares, Share count, Shares issued, Shares granted, Quantity, Quantity issued, Qty, Options, Options granted, Number of options, Units, Number of units, Total shares, Shares held, Shares owned',
    required,
  ),
  column(
    'grantDate',
    'date',
    'Grant date, Issue date, Date issued, Date granted, Date of grant, Date of issue, Issuance date, Issued on, Granted on, Purchase date, Date',
    required,
  ),
  column(
    'pricePerShare',
    'amount',
    'Price per share, Price/Share, Share price, Purchase price per share, Price paid per share, Purchase price, Issue price, Original issue price, Price per unit, Unit price, Price, PPS',
  ),
  column(
    'exercisePrice',
    'amount',
    'Exercise price, Strike price, Strike, Exercise price per share, Option price',
  ),
  column('vesting', 'line', 'Vesting schedule, Vesting, Vesting terms, Vesting period', extra),
  column(
    'vestingMonths',
    'count',
    'Vesting months, Vesting period (months), Vesting length (months), Months to vest',
  ),
  column('cliffMonths', 'count', 'Cliff months, Cliff period (months), Cliff'),
  column('vestingEveryMonths', 'count', 'Vests every (months)', extra),
  column(
    'vestingStart',
    'date',
    'Vesting start date, Vesting commencement date, Vesting start, Vesting commencement, VCD',
  ),
  column(
    'election83bFiled',
    'date',
    '83(b) filed on, 83(b) filing date, 83(b) filed date, 83(b) date',
  ),
  column(
    'certificateNumber',
    'line',
    'Certificate, Certificate ID, Certificate number, Certificate no, Cert, Cert no, Formatted security ID, Security ID, Grant ID, Grant number',
  ),
  column('boardApprovalDate', 'date', 'Board approval date, Board approval', extra),
  column('earlyExercise', 'flag', 'Early exercise, Early exercisable', extra),
  column('expirationDate', 'date', 'Expiration date, Expiry date, Expires, Expiration', extra),
  column('pool', 'line', 'Option pool, Equity plan name, Equity plan, Plan name, Plan', extra),
  column('status', 'choice', 'Status', { choices: STATUSES, ...extra }),
  column(
    'cancelled',
    'count',
    'Shares cancelled, Shares canceled, Cancelled, Canceled, Quantity cancelled, Quantity canceled, Shares repurchased',
    extra,
  ),
  column(
    'exercised',
    'count',
    'Shares exercised, Options exercised, Exercised, Quantity exercised',
    extra,
  ),
  column('notes', 'text', 'Notes, Note, Comments'),
  entityColumn(''),
];
