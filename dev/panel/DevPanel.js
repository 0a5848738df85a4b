import { useState } from "react";
import { useStore } from "zustand";
import { CONTROLS, controls } from "../controls";
import { SAMPLES } from "../samples";
import { PendingReminders } from "./PendingReminders";
import "./panel.css";

export default function DevPanel() {
  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <Samples />
      <Controls />
      <PendingReminders />
    </aside>
  );
}

function Samples() {
  const [loading, setLoading] = useState(null);

  function load(name) {
    setLoading(name);
    window.dayhueDev.loadSample(name).finally(() => setLoading(null));
  }

  return (
    <fieldset disabled={loading !== null}>
      <legend>Replace the journal with a sample</legend>
      {Object.entries(SAMPLES).map(([name, { title }]) => (
        <button key={name} onClick={() => load(name)}>
          {loading === name ? "Loading…" : title}
        </button>
      ))}
    </fieldset>
  );
}

function Controls() {
  const state = useStore(controls);
  return (
    <fieldset>
      <legend>The pretend phone</legend>
      {Object.entries(CONTROLS).map(([name, choices]) => (
        <label key={name}>
          {name}
          <select
            value={state[name]}
            onChange={({ target }) => controls.setState({ [name]: target.value })}
          >
            {choices.map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
    </fieldset>
  );
}
