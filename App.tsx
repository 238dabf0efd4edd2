import Root from '@app/Root';
import { createNativeServices } from '@services/native/createNativeServices';

const services = createNativeServices();

const App = () => <Root services={services} />;

export default App;
