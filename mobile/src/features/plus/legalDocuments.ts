import BookOpen from 'lucide-react-native/icons/book-open';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

/** The texts are in the `legal` namespace, under each document's and clause's id. */
export const LEGAL_DOCUMENTS = {
  terms: {
    icon: FileText,
    clauses: [
      { id: 'trial', icon: Sparkles },
      { id: 'renewal', icon: CreditCard },
      { id: 'expiry', icon: BookOpen },
      { id: 'content', icon: NotebookPen },
      { id: 'advice', icon: Heart },
    ],
  },
  privacy: {
    icon: ShieldCheck,
    clauses: [
      { id: 'account', icon: UserRound },
      { id: 'records', icon: NotebookPen },
      { id: 'house', icon: Users },
      { id: 'device', icon: Smartphone },
      { id: 'logs', icon: Server },
      { id: 'deletion', icon: Download },
    ],
  },
} as const;

export type LegalDocumentId = keyof typeof LEGAL_DOCUMENTS;

export const LEGAL_DOCUMENT_IDS = Object.keys(LEGAL_DOCUMENTS) as LegalDocumentId[];
