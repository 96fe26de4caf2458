const SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="540" height="720" viewBox="-30 -40 360 480">
  <defs>
    <linearGradient id="housing" x2="0" y2="1">
      <stop stop-color="#FFD95A"/><stop offset=".45" stop-color="#F2B705"/><stop offset="1" stop-color="#B98400"/>
    </linearGradient>
    <linearGradient id="rubber" x2="0" y2="1">
      <stop stop-color="#55595E"/><stop offset=".4" stop-color="#26282B"/><stop offset="1" stop-color="#121314"/>
    </linearGradient>
    <linearGradient id="steel" x2="0" y2="1">
      <stop stop-color="#8D949B"/><stop offset=".35" stop-color="#F3F5F7"/><stop offset="1" stop-color="#596067"/>
    </linearGradient>
    <radialGradient id="vignette" r=".75">
      <stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/>
    </radialGradient>
    <pattern id="plank" width="420" height="84" patternUnits="userSpaceOnUse" patternTransform="rotate(5)">
      <rect width="420" height="84" fill="#B88A58"/>
      <path d="M0 12q105-9 210 0t210 0M0 27q105 8 210 0t210 0M0 38q105 12 210 0t210 0M0 58q105-7 210 0t210 0M0 70q105 5 210 0t210 0"
        fill="none" stroke="#8F6335" stroke-opacity=".4"/>
      <rect y="82" width="420" height="2" fill="#5B3C1E"/>
    </pattern>
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
      <feDropShadow dx="4" dy="7" stdDeviation="4" flood-opacity=".55"/>
    </filter>
  </defs>
  <rect x="-30" y="-40" width="360" height="480" fill="url(#plank)"/>
  <g transform="rotate(-7 150 200)" filter="url(#shadow)">
    <path d="M40 147l5-2.5h38v5H45z" fill="url(#steel)"/>
    <path d="M78 140l9-7h26v28H87l-9-7z" fill="url(#rubber)"/>
    <rect x="111" y="130" width="8" height="34" fill="url(#steel)"/>
    <rect x="118" y="126" width="24" height="42" rx="4" fill="url(#rubber)"/>
    <rect x="158" y="170" width="20" height="24" rx="6" fill="#1A1B1D"/>
    <path d="M140 122h84q22 0 22 25t-22 26h-12l14 72h8v14h-82l6-14h32l-20-72h-30z" fill="url(#housing)"/>
    <path d="M192 178h21l12 62h-20z" fill="url(#rubber)"/>
    <rect x="152" y="137" width="50" height="19" rx="4" fill="url(#rubber)"/>
    <text x="177" y="151" text-anchor="middle" font-family="sans-serif" font-size="12" font-weight="bold" fill="#F2B705">18 V</text>
    <path d="M216 136h16M216 143h19M216 150h19M216 157h16" stroke="#3A2C05" stroke-width="3" stroke-linecap="round"/>
    <rect x="148" y="256" width="90" height="26" rx="6" fill="url(#rubber)"/>
    <rect x="154" y="262" width="14" height="8" rx="2" fill="#C8372D"/>
  </g>
  <rect x="-30" y="-40" width="360" height="480" fill="url(#vignette)"/>
</svg>`;

/** A cordless drill on a workbench. */
export const SAMPLE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(SVG)}`;
