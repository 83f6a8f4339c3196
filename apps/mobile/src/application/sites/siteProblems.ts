import { schemaProblem } from '@emberseal/domain/schema/validator';
import { SiteDetails } from '@emberseal/domain/sites/siteDetails';

/** The command's own schema, asked about one field at a time so that each gets its own message. */
export const siteProblems = ({ name, reference }: { name: string; reference: string }) => ({
  name: schemaProblem(SiteDetails, { name }),
  reference: schemaProblem(SiteDetails, { reference }),
});
