import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type DailyRecord = Schemas['DailyRecord'];
export type Milestone = Schemas['Milestone'];
export type NewSession = Schemas['NewSession'];
export type NewTeam = Schemas['NewTeam'];
export type PointsPage = Schemas['PointsPage'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type Profile = Schemas['Profile'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type Progress = Schemas['Progress'];
export type Session = Schemas['Session'];
export type SignInResult = Schemas['SignInResult'];
export type Team = Schemas['Team'];
export type TeamDay = Schemas['TeamDay'];
export type TeamMember = Schemas['TeamMember'];
export type TeamPreview = Schemas['TeamPreview'];
export type TeamUpdate = Schemas['TeamUpdate'];
export type TokenRequest = Schemas['TokenRequest'];
