import "./preview.css";

import { registerRootComponent } from "expo";

import { App } from "@/root-component";

import { createPreviewServices } from "./services";
import { loadImageFiles } from "./services/image-files";

const services = createPreviewServices();

loadImageFiles().then(() => registerRootComponent(() => <App services={services} />));
