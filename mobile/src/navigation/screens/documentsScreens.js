import { DocumentBatchFormScreen } from '../../screens/admin/documents/DocumentBatchFormScreen';
import { DocumentBatchScreen } from '../../screens/admin/documents/DocumentBatchScreen';
import { DocumentFormScreen } from '../../screens/admin/documents/DocumentFormScreen';
import { DocumentsScreen } from '../../screens/admin/documents/DocumentsScreen';
import { DocumentTemplateFormScreen } from '../../screens/admin/documents/DocumentTemplateFormScreen';
import { DocumentTemplatesScreen } from '../../screens/admin/documents/DocumentTemplatesScreen';
import { DraftFormScreen } from '../../screens/admin/documents/DraftFormScreen';
import { PaperDocumentFormScreen } from '../../screens/admin/documents/PaperDocumentFormScreen';
import { DocumentReadingScreen } from '../../screens/employee/documents/DocumentReadingScreen';
import { DocumentSigningScreen } from '../../screens/employee/documents/DocumentSigningScreen';
import { MyDocumentsScreen } from '../../screens/employee/documents/MyDocumentsScreen';
import { DocumentScreen } from '../../screens/shared/documents/DocumentScreen';

export const documentsScreens = {
  management: {
    DocumentBatch: DocumentBatchScreen,
    DocumentBatchForm: DocumentBatchFormScreen,
    DocumentForm: DocumentFormScreen,
    Documents: DocumentsScreen,
    DocumentTemplateForm: DocumentTemplateFormScreen,
    DocumentTemplates: DocumentTemplatesScreen,
    DraftForm: DraftFormScreen,
    PaperDocumentForm: PaperDocumentFormScreen,
  },
  shared: {
    Document: DocumentScreen,
    DocumentReading: DocumentReadingScreen,
    DocumentSigning: DocumentSigningScreen,
    MyDocuments: MyDocumentsScreen,
  },
};
