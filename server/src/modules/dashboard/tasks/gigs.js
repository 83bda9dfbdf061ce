import sql from 'sql-template-tag';

function getTaskTarget(task) {
  return { screen: 'GigTask', params: { taskId: task.id } };
}

export const gigReviewsTask = {
  kind: 'gig_reviews',
  icon: 'zap',
  statement: sql`
    SELECT id, title AS name, assignment_counts -> 'submitted' AS submitted_count
    FROM gig_tasks
    WHERE status = 'submitted'
    ORDER BY sequence_id
  `,
  getTarget: getTaskTarget,
  listTarget: { screen: 'GigTasks', params: { status: 'submitted' } },
};

export const unpaidFeesTask = {
  kind: 'unpaid_fees',
  icon: 'send',
  statement: sql`
    SELECT batch_id AS id, min(title) AS name, sum(net) AS amount,
      count(*) FILTER (WHERE status = 'failed')::integer AS failed_count
    FROM service_fee_statuses
    WHERE method <> 'payroll' AND status IN ('unpaid', 'failed')
    GROUP BY batch_id
    ORDER BY failed_count DESC, min(sequence_id)
  `,
  getTarget: batch => ({ screen: 'FeePayment', params: { batchId: batch.id } }),
  listTarget: { screen: 'ServiceFees', params: { tab: 'payable' } },
};

export const earnedRewardsTask = {
  kind: 'earned_rewards',
  icon: 'gift',
  statement: sql`
    SELECT referral.id, referrer.name, referral.candidate_name, referral.reward
    FROM referral_statuses referral
    JOIN user_names referrer ON referrer.user_id = referral.referrer_user_id
    WHERE referral.id IN (SELECT referral_id FROM referral_applications)
      AND referral.reward_status = 'earned' AND referral.fee_status IS NULL
    ORDER BY referral.reward_date
  `,
  getTarget: referral => ({ screen: 'Referral', params: { referralId: referral.id } }),
  listTarget: { screen: 'ReferralRewards', params: { rewardStatus: 'earned' } },
};

export const missingInvoicesTask = {
  kind: 'missing_invoices',
  icon: 'file-minus',
  statement: sql`SELECT id, title AS name, end_date FROM uninvoiced_gig_tasks ORDER BY end_date`,
  getTarget: getTaskTarget,
  listTarget: { screen: 'Invoices' },
};
