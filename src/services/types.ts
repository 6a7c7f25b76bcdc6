import type { Billing } from './billing';

/** What an entry point passes to `registerApp`. */
export interface Services {
  apiUrl: string;
  billing: Billing;
}
