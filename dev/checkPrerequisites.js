import { checkDatabaseServer } from './database.js';
import { findChromium } from './findChromium.js';
import { SetupError } from './SetupError.js';

for (const checkPrerequisite of [checkDatabaseServer, findChromium]) {
  try {
    await checkPrerequisite();
  } catch (error) {
    if (!(error instanceof SetupError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
