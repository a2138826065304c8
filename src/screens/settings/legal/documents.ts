import { communityRules } from './communityRules';
import { privacyPolicy } from './privacyPolicy';
import { termsOfUse } from './termsOfUse';

export const LEGAL_DOCUMENTS = { rules: communityRules, terms: termsOfUse, privacy: privacyPolicy };
