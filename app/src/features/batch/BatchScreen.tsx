import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../AppContext';
import { ListStep } from './list/ListStep';
import { SourceStep } from './source/SourceStep';

/** "Make many": asks for a list, then shows its rows. */
export const BatchScreen = observer(function BatchScreen() {
  const { document } = useStores().editor;
  if (!document) return <Redirect href="/" />;
  if (!document.batchList) return <SourceStep document={document} />;
  return <ListStep document={document} list={document.batchList} />;
});
