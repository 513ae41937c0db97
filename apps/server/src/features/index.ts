import { account } from './account';
import { assistant } from './assistant';
import { auth } from './auth';
import { compliance } from './compliance';
import { entities } from './entities';
import { equity } from './equity';
import { people } from './people';
import { profile } from './profile';
import { records } from './records';
import { status } from './status';
import { taxes } from './taxes';
import { vault } from './vault';
import type { Feature } from './feature';

export const FEATURES: Feature[] = [
  status,
  auth,
  profile,
  records,
  entities,
  people,
  equity,
  taxes,
  compliance,
  vault,
  account,
  assistant,
];
