// The ID number, bank account and emergency contact that a candidate enters after accepting an offer.
import { ConflictError } from '../../http/errors.js';
import { updateCandidate } from '../candidates/candidates.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { updateEmployee } from '../employees/employeeUpdates.service.js';
import { completeOffer, getOnboardingDetails, storeOnboardingDetails } from '../offers/offers.service.js';

/** After hiring, the details can be entered once, until arrival, and only from the employee's own phone. */
export async function canEnterDetails(context, { id, phone, stage, offerStatus, employeeId }) {
  if (stage !== 'hired') {
    return offerStatus === 'accepted';
  }
  const employee = await getEmployee(context, employeeId);
  return (
    employee.status === 'onboarding' && employee.phone === phone && !(await getOnboardingDetails(context, id))
  );
}

async function copyDetailsToEmployee(context, candidate, fields) {
  try {
    await updateEmployee(context, candidate.employeeId, fields);
  } catch (error) {
    // That refusal names the other employee.
    throw error.code === 'employee_id_number_taken'
      ? new ConflictError('onboarding_id_number_refused', {}, { field: 'idNumber' })
      : error;
  }
  await completeOffer(context, candidate.id);
}

/** The caller holds the recruiting lock. `details` is the output of onboardingDetailsSchema. */
export async function enterDetails(context, candidate, details) {
  const { name, idType, idNumber, address, emergencyContactName, emergencyContactPhone } = details;
  const { bankAccount, bankName = null } = details;
  // A blank account is left out, so that it does not erase the one on an existing employee record.
  const fields = {
    idType,
    idNumber,
    address,
    emergencyContactName,
    emergencyContactPhone,
    ...(bankAccount && { bankAccount, bankName }),
  };
  if (!(await canEnterDetails(context, candidate))) {
    throw new ConflictError(candidate.stage === 'hired' ? 'onboarding_details_closed' : 'offer_not_accepted');
  }
  await storeOnboardingDetails(context, candidate, fields);
  if (candidate.stage === 'hired') {
    await copyDetailsToEmployee(context, candidate, { ...fields, name });
  } else if (name !== candidate.name) {
    await updateCandidate(context, candidate.id, { name });
  }
}
