import { askDevStack, type DevMail } from "@kerbhound/dev-stand-ins/dev-info";
import { useEffect, useState } from "react";

const CHECK_EVERY_MS = 700;

/** The dev inbox, newest first. */
export function useInbox(): DevMail[] {
  const [mails, setMails] = useState<DevMail[]>([]);
  useEffect(() => {
    const check = (): void =>
      void askDevStack<{ items: DevMail[] }>("mail").then(
        ({ items }) => setMails((known) => (known[0]?.at === items[0]?.at ? known : items)),
        () => {},
      );
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}
