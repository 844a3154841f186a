import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { KerbhoundRoot } from "./components/shell/kerbhound-root";
import { createPhoneServices } from "./lib/services/phone/phone-services";

const services = createPhoneServices();

void preventAutoHideAsync();
registerRootComponent(() => <KerbhoundRoot services={services} />);
