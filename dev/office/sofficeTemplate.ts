import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { basename, join } from 'node:path';
import { CONVERSION_TIMEOUT_MS } from '../../functions/src/office/createOfficeConverter';
import {
  formatFontconfigRules,
  listOfficeFontFiles,
} from '../../functions/src/office/officeFonts';
import { withTemporaryDirectory } from '../../functions/src/temporaryDirectory';
import { runSoffice, SOFFICE_COMMAND } from './runSoffice';

/** The deployed build is compiled without scripting or HTTP; these settings match that. */
const PROFILE_SETTINGS = `<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="DisableMacrosExecution"><value>true</value></prop>
    <prop oor:name="BlockUntrustedRefererLinks"><value>true</value></prop>
  </item>
</oor:items>`;

async function writeTemplate(directory: string): Promise<void> {
  for (const name of ['profile/user', 'fontconfig', 'fonts']) {
    await mkdir(join(directory, name), { recursive: true });
  }
  const profileDirectory = join(directory, 'profile');
  await writeFile(
    join(profileDirectory, 'user/registrymodifications.xcu'),
    PROFILE_SETTINGS,
  );
  await runSoffice({
    commandArguments: ['--terminate_after_init'],
    profileDirectory,
    xdgDirectory: directory,
    timeoutMs: CONVERSION_TIMEOUT_MS,
  });
  await writeFile(
    join(directory, 'fontconfig/fonts.conf'),
    formatFontconfigRules(),
  );
  for (const fontPath of listOfficeFontFiles()) {
    await symlink(fontPath, join(directory, 'fonts', basename(fontPath)));
  }
}

/**
 * Returns a directory with the bundled fonts and an initialized `profile/`, which
 * saves LibreOffice its first-start restart. Processes share it and never modify it.
 */
export async function ensureSofficeTemplate(): Promise<string> {
  const inputs = [
    SOFFICE_COMMAND,
    userInfo().username,
    PROFILE_SETTINGS,
    formatFontconfigRules(),
    ...listOfficeFontFiles(),
  ];
  const digest = hash('sha256', inputs.join('\n')).slice(0, 16);
  const templateDirectory = join(tmpdir(), `soffice-template-${digest}`);
  if (existsSync(templateDirectory)) {
    return templateDirectory;
  }
  await withTemporaryDirectory(async directory => {
    await writeTemplate(directory);
    await rename(directory, templateDirectory).catch((error: unknown) => {
      // A concurrent conversion may have published the template first.
      if (!existsSync(templateDirectory)) {
        throw error;
      }
    });
  });
  return templateDirectory;
}
