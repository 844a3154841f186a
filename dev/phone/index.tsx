import { LocalPushChannel } from "@kerbhound/dev-stand-ins/local-push-channel";
import { PushNotification } from "@kerbhound/dev-stand-ins/push-notification";
import { offerScriptedPush } from "@kerbhound/dev-stand-ins/scripted-push";
import { KerbhoundRoot } from "@kerbhound/field-app/components/shell/kerbhound-root";
import { createPhoneServices } from "@kerbhound/field-app/lib/services/phone/phone-services";
import type { Services } from "@kerbhound/field-app/lib/services/services";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

const phone = createPhoneServices();
const push = new LocalPushChannel({
  storage: phone.storage,
  origin: Constants.expoConfig?.extra?.devOrigin,
});
const services: Services = { ...phone, push };
offerScriptedPush(push, services);

registerRootComponent(() => (
  <>
    <KerbhoundRoot services={services} />
    <PushNotification channel={push} />
  </>
));
