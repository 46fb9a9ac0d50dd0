.review,
.comparison {
  position: fixed;
  inset: var(--visible-top, 0) 0 auto;
  height: var(--visible-height, 100%);
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}

.comparison {
  display: flex;
  flex-direction: column;
}

/* Phones: one column, with the thread panel as a sheet under the artwork. */
.review {
  container: review / size;
  display: grid;
  grid-template:
    'header' auto
    'banners' auto
    'links' auto
    'stage' minmax(0, 1fr)
    'caption' auto
    'pages' auto
    'tools' auto
    'panel' auto
    'decision' auto
    / minmax(0, 1fr);
}

.stage {
  position: relative;
  display: flex;
  grid-area: stage;
  min-height: 0;
  overflow: hidden;
}

.review:not(:has(> .comparison-links)) > .header {
  grid-column-end: -1;
}

@media (width < 600px) {
  .review:not([data-panel='closed'])
    :is(.page-caption, .thumbnails, .comparison-links, .decision-summary),
  .review[data-panel='composer']
    .panel
    :is(.panel-content, .panel-header > :not(.panel-toggle)) {
    display: none;
  }

  @container review (height < 640px) {
    .review[data-panel='threads'] :is(.toolbar, .banner-notice) {
      display: none;
    }
  }

  /* This short only while the on-screen keyboard is open. */
  @container review (height < 460px) {
    .review:not([data-panel='closed']) :is(.header, .toolbar, .decision-bar),
    .review :is(.page-caption, .thumbnails, .comparison-links) {
      display: none;
    }
  }
}

@media (width < 960px) {
  .review[data-panel='closed'] .panel,
  .review[data-has-name='false'] .decision-bar {
    display: none;
  }
}

/* Tablets and phones in landscape: the panel opens at the side. */
@media (600px <= width < 960px) {
  .review {
    grid-template:
      'header header links' auto
      'banners banners banners' auto
      'pages stage panel' minmax(0, 1fr)
      'pages caption panel' auto
      'tools tools decision' auto
      / auto minmax(0, 1fr) min(22rem, 46%);
  }
  .review[data-panel='closed'] :is(.stage, .page-caption),
  .review .static-page,
  .review .name-prompt {
    grid-column-end: -1;
  }

  @container review (height < 460px) {
    .review .decision-summary {
      display: none;
    }
  }

  @container review (height < 260px) {
    .review :is(.header, .comparison-links),
    .review:not([data-panel='closed'])
      :is(.toolbar, .decision-bar, .panel-header, .draft-mark-summary) {
      display: none;
    }
  }
}

@media (width >= 960px) {
  .review {
    grid-template:
      'header header links' auto
      'banners banners banners' auto
      'pages stage decision' auto
      'pages stage panel' minmax(0, 1fr)
      'pages tools panel' minmax(60px, auto)
      'pages caption panel' minmax(32px, auto)
      / auto minmax(0, 1fr) 23rem;
  }
  .review :is(.panel-toggle, .decision-summary) {
    display: none;
  }
}
