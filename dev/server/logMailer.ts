import type { Mailer } from '../../server/src/services/context.js';

export interface LogMailer extends Mailer {
  /** Returns the latest login code sent to `email`. */
  readLoginCode(email: string): string;
}

/** Writes each login code through `writeLine` instead of sending the mail. */
export function createLogMailer(writeLine: (line: string) => void): LogMailer {
  const codesByEmail = new Map<string, string>();
  return {
    async sendMail({ to, text }) {
      const code = /\b\d{6}\b/.exec(text)?.[0];
      if (!code) throw new Error(`Mail to ${to} holds no login code`);
      codesByEmail.set(to, code);
      writeLine(`login code for ${to}: ${code}`);
    },
    readLoginCode(email) {
      const code = codesByEmail.get(email);
      if (!code) throw new Error(`No login code was sent to ${email}`);
      return code;
    },
  };
}
