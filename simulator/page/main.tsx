import { createRoot } from "react-dom/client";
import { Page } from "./page";
import "./page.css";
import "./cluster.css";
import "./icons.css";

createRoot(document.getElementById("root")!).render(<Page />);
