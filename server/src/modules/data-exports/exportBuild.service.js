import { runInCompany } from '../../db/transaction.js';
import { getCompany } from '../companies/companies.service.js';
import { storeFiles } from '../files/files.service.js';
import { findExport, findExportNames, lockExport, updateExportStatus } from './dataExports.queries.js';
import { EVIDENCE_SECTIONS } from './evidenceSections.js';
import { PERSONAL_SECTIONS } from './personalSections.js';

// A section is a function of `(context, subject)` that returns entries: `{ path, title, content, recordCount? }`.
const SECTIONS = { evidence: EVIDENCE_SECTIONS, personal: [...PERSONAL_SECTIONS, ...EVIDENCE_SECTIONS] };
const UNLIMITED_PERIOD = { from: '1900-01-01', to: '2999-12-31' };

/** Returns the export with the names for its index, or undefined if there is nothing to build. */
async function loadSubject(context, exportId) {
  const dataExport = await findExport(context.db, exportId);
  if (!dataExport || dataExport.status === 'ready') {
    return undefined;
  }
  return {
    ...dataExport,
    ...(dataExport.kind === 'personal' && UNLIMITED_PERIOD),
    ...(await findExportNames(context.db, exportId)),
    companyName: (await getCompany(context)).name,
  };
}

/** Each section has its own transaction, so that its progress is visible while the next one runs. */
async function buildEntries(dependencies, companyId, subject) {
  const { id, kind, language, userId, employeeId } = subject;
  // The subject is the actor, so that other services refuse any record of another person.
  const subjectDependencies = { ...dependencies, language, actor: { userId, employeeId } };
  const sections = SECTIONS[kind];
  const entries = [];
  for (const [index, buildSection] of sections.entries()) {
    await runInCompany(subjectDependencies, companyId, async context => {
      entries.push(...(await buildSection(context, subject)));
      const progressPercent = Math.round((100 * (index + 1)) / (sections.length + 1));
      await updateExportStatus(context.db, id, { status: 'running', progressPercent });
    });
  }
  return entries;
}

async function storeArchive(context, exportId, archive) {
  const dataExport = await lockExport(context.db, exportId);
  if (dataExport && dataExport.status !== 'ready') {
    // The file has no readers: downloadExport is the only access, and it is audited.
    const [file] = await storeFiles(context, [{ ...archive, readers: {} }]);
    await updateExportStatus(context.db, exportId, {
      status: 'ready',
      progressPercent: 100,
      fileId: file.id,
    });
  }
}

/** A failure is recorded on the export instead of thrown, because the user decides whether to retry. */
export async function buildExport(dependencies, { companyId, exportId }) {
  try {
    const subject = await runInCompany(dependencies, companyId, context => loadSubject(context, exportId));
    if (!subject) {
      return;
    }
    const entries = await buildEntries(dependencies, companyId, subject);
    // Loaded on first use, because pdfkit is large.
    const { buildArchive } = await import('./archive.js');
    const archive = await buildArchive(subject, entries, dependencies.clock.getTime());
    await runInCompany(dependencies, companyId, context => storeArchive(context, exportId, archive));
  } catch (error) {
    dependencies.logger.error({ err: error, exportId }, 'Data export failed');
    await runInCompany(dependencies, companyId, ({ db }) =>
      updateExportStatus(db, exportId, { status: 'failed' }),
    );
  }
}
