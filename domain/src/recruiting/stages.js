export const POSITION_STATUSES = ['open', 'closed'];
export const CANDIDATE_STAGES = ['applied', 'interview', 'offer', 'hired', 'rejected'];
export const ACTIVE_STAGES = ['applied', 'interview', 'offer'];

/** The stages that need no further input. "offer" is reached by sending an offer, and "hired" by hiring. */
export const DIRECT_STAGES = ['applied', 'interview', 'rejected'];

/** The stages that each stage can change to, with the usual next one first. */
export const NEXT_STAGES = {
  applied: ['interview', 'offer', 'rejected'],
  interview: ['offer', 'applied', 'rejected'],
  offer: ['hired', 'interview', 'applied', 'rejected'],
  hired: [],
  rejected: ['applied'],
};
