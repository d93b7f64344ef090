import { AcknowledgementsScreen } from './AcknowledgementsScreen';
import { BriefingFormScreen } from './BriefingFormScreen';
import { CrewBriefingScreen } from './CrewBriefingScreen';
import { HistoryScreen } from './HistoryScreen';
import { KnowledgeBankScreen } from './KnowledgeBankScreen';
import { KnowledgeEditorScreen } from './KnowledgeEditorScreen';
import { KnowledgeItemScreen } from './KnowledgeItemScreen';

export const knowledgeScreens = {
  KnowledgeBank: KnowledgeBankScreen,
  KnowledgeItem: KnowledgeItemScreen,
  KnowledgeEditor: KnowledgeEditorScreen,
  KnowledgeAcknowledgements: AcknowledgementsScreen,
  KnowledgeHistory: HistoryScreen,
  CrewBriefing: CrewBriefingScreen,
  BriefingForm: BriefingFormScreen,
};
