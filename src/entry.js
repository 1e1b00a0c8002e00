import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/lib/device";

import { App } from "./root-component";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
